// On phones the expo-font plugin builds the fonts into the app.
export function loadFonts() {}

export const FONTS = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' };
