import { buildFind } from '../../../test-utils/factories';
import { listSameSupplierFinds } from './sameSupplier';

it('matches the name whatever its case, accents and spacing', () => {
  const find = buildFind({ supplierName: 'Pêcherie Léo' });
  const other = buildFind({ supplierName: 'pecherie  LEO' });
  const finds = [find, other, buildFind({ supplierName: 'Pêcherie Léon' })];

  expect(listSameSupplierFinds(find, finds)).toEqual([other]);
});

it('leaves out a supplier of the same name in another region', () => {
  const find = buildFind({ supplierName: 'Fish market' });
  const inSuva = buildFind({ supplierName: 'Fish market', lat: -18.14, lng: 178.44 });

  expect(listSameSupplierFinds(find, [find, inSuva])).toEqual([]);
});

it('does not group finds that name no supplier', () => {
  const find = buildFind();

  expect(listSameSupplierFinds(find, [find, buildFind()])).toEqual([]);
});
