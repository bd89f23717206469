/** On a phone, text in a row shrinks only with `flexShrink`, and then below its longest word too. */
export function emulateTextLayout(): void {
  const styleSheet = new CSSStyleSheet();
  // react-native-web sets `dir` on every Text, and `:where` lets a component's own style take precedence.
  styleSheet.replaceSync(":where(div[dir], h1[dir]) { flex-shrink: 0; min-width: 0; max-width: 100% }");
  document.adoptedStyleSheets.push(styleSheet);
}
