:root {
  --chinese-fonts: 'Noto Sans HK', 'Noto Sans SC';
  color-scheme: light dark;
}

:root:lang(zh-Hans) {
  --chinese-fonts: 'Noto Sans SC', 'Noto Sans HK';
}

#preview-controls {
  display: none;
}

@media (min-width: 600px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: light-dark(#d7e2ee, #222a31);
  }

  /* Paint containment keeps sheets, which are fixed to the body, inside the frame. */
  html body {
    contain: paint;
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 28px;
    box-shadow:
      0 0 0 10px #161c22,
      0 24px 60px rgb(9 19 29 / 40%);
  }

  #preview-controls {
    display: grid;
    gap: 12px;
    max-width: 240px;
    font:
      15px/20px 'Atkinson Hyperlegible Next',
      sans-serif;
  }

  #preview-controls label {
    display: grid;
    gap: 6px;
    font-weight: 700;
  }

  #preview-controls select {
    padding: 10px;
    border: 1px solid #7c8fa3;
    border-radius: 12px;
    background: Field;
    color: FieldText;
    font-weight: 400;
  }

  #preview-controls a {
    text-decoration: underline;
  }
}

/* Tailwind's reset would otherwise override placeholderTextColor. */
body :is(input, textarea):placeholder-shown,
body input::placeholder,
body textarea::placeholder {
  color: var(--placeholderTextColor);
}

/* A phone draws no ring of its own: the field's border shows focus and errors. */
input:focus-visible,
textarea:focus-visible {
  outline: 3px solid rgb(17 152 245 / 30%);
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The chart's names, which have an inline font. A phone falls back to its own Chinese font. */
svg text {
  font-family: 'Atkinson Hyperlegible Next', var(--chinese-fonts) !important;
}
