import { buildFind } from '../../../test-utils/factories';
import { listFindsOfSuggestion } from './loggedIngredients';

it.each([
  ['Kefir', 'kefir', true],
  ['Creme fraiche', 'Crème fraîche', true],
  ['Lemon', 'Menton lemons', true],
  ['Tomatoes', 'Heritage tomato', true],
  ['Thinned yoghurt', 'Yoghurt', true],
  ['Turmeric with paprika', 'Smoked paprika', true],
  ['Milk', 'Almond milk', false],
  ['Milk', 'Buttermilk', false],
  ['Lemon', 'Lemon sole', false],
])('links the suggestion "%s" to the find "%s": %s', (suggestionName, ingredient, isLinked) => {
  const finds = listFindsOfSuggestion([buildFind({ ingredient })], suggestionName, 'Sumac');

  expect(finds.length > 0).toBe(isLinked);
});

it('does not link to the ingredient that the chef cannot get', () => {
  const finds = [buildFind({ ingredient: 'Menton lemons' })];

  expect(listFindsOfSuggestion(finds, 'Lemons', 'Menton lemons')).toEqual([]);
});
