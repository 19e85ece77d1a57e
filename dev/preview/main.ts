import './base.css';

const wideWindowQuery = window.matchMedia('(min-width: 820px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

// The workbench loads this same page into its phone-sized frame.
if (wideWindowQuery.matches) {
  void import('./panel/Workbench').then(({ mountWorkbench }) => mountWorkbench());
} else {
  void import('./phone').then(({ mountPhone }) => mountPhone());
}
