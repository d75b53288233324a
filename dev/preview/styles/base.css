@font-face {
  font-family: PressStart2P-Regular;
  src: url('../../../assets/fonts/PressStart2P-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../../assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: JetBrainsMono-SemiBold;
  src: url('../../../assets/fonts/JetBrainsMono-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws no persistent scroll bar, and no focus ring around a text field. */
body:has(> #root) * {
  scrollbar-width: none;
}
:is(input, textarea)[dir] {
  outline: none;
}

[dir]::selection {
  background: #8886;
}

/* A multiline TextInput grows with its text on a phone. */
textarea[dir] {
  field-sizing: content;
}

/* An iframe has no env() insets, so they are set on the element that safe-area-context measures. */
.is-framed body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* A covered stack screen keeps its layout on a phone. Without one, FlashList measures rows as 0 high. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
