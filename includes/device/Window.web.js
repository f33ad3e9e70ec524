export function dressWindow({ background, dark, language }) {
  const root = document.documentElement;
  root.lang = language;
  // Without keep-all, a browser breaks Korean in the middle of a word.
  Object.assign(root.style, { background, colorScheme: dark ? 'dark' : 'light', wordBreak: 'keep-all' });
}
