html {
  color-scheme: light dark;
  height: 100%;
}
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  height: 100%;
}
#panel {
  display: none;
}

/* The body is the phone. Its transform keeps sheets and dialogs inside the frame. */
@media (min-width: 860px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    overflow: hidden;
    background: light-dark(#e9efea, #0d100e);
  }
  body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #2b302c;
    border-radius: 36px;
    transform: translateZ(0);
  }
  body * {
    scrollbar-width: none;
  }
  #panel {
    display: block;
    width: 340px;
    max-height: calc(100vh - 48px);
    overflow-y: auto;
    font:
      14px/1.45 Roboto,
      sans-serif;
  }
}

#panel h2 {
  margin: 20px 0 6px;
  font-size: 16px;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 38px;
}
#panel button,
#panel select {
  min-width: 140px;
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid #8a8a8a;
  border-radius: 8px;
  background: light-dark(#fff, #2a2a2a);
  font: inherit;
}
#panel button {
  margin: 0 8px 8px 0;
}
#panel summary {
  padding: 4px 0;
}

#notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  overflow: hidden;
  border-radius: 20px;
  background: light-dark(#f1f3f1, #363a37);
  box-shadow: 0 6px 24px #0006;
  font:
    15px/1.4 Roboto,
    sans-serif;
}
#notification div {
  display: flex;
  border-top: 1px solid #8884;
}
#notification button {
  flex: 1;
  min-height: 48px;
  border: 0;
  background: none;
  color: light-dark(#256133, #8fd694);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
#notification .text {
  display: grid;
  width: 100%;
  padding: 12px 16px;
  color: inherit;
  font-weight: 400;
  text-align: left;
  white-space: pre-line;
}
