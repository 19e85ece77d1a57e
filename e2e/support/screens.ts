export const SCREENS = {
  standard: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
