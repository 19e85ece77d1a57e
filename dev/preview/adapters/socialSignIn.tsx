import type { SocialCredential, SocialSignIn } from '../../../src/adapters/system';
import { controlApi } from '../controlApi';
import { showSystemDialog } from '../system/showSystemDialog';

interface TestChef {
  email: string;
  displayName: string;
  description: string;
}

export const socialSignIn: SocialSignIn = {
  providers: ['apple', 'google'],

  async requestCredential(provider) {
    const { data: chefs } = await controlApi.get<TestChef[]>('/test-chefs');
    const chosenChef = await showSystemDialog<TestChef>({
      title: 'Choose a test chef',
      dismissLabel: 'Cancel',
      renderContent: close =>
        chefs.map(chef => (
          <button key={chef.email} className="system-row" onClick={() => close(chef)}>
            <strong>{chef.displayName}</strong>
            <span>
              {chef.email} · {chef.description}
            </span>
          </button>
        )),
    });
    if (!chosenChef) {
      return null;
    }
    const request = { ...chosenChef, provider };
    return (await controlApi.post<SocialCredential>('/credentials', request)).data;
  },
};
