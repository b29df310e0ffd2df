.preview {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: light-dark(#dcd6ca, #0b0a08);
  color: light-dark(#1f1b16, #f4efe6);
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone {
  box-sizing: border-box;
  width: 410px;
  height: min(864px, 100vh - 24px);
  border: 10px solid #26221d;
  border-radius: 36px;
  overflow: hidden;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  width: 296px;
  max-height: 96vh;
  overflow-y: auto;
  gap: 8px;
  border: 0;

  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font:
      26px/32px Georgia,
      serif;
  }
  h2 {
    margin-top: 8px;
    font-size: 12px;
    text-transform: uppercase;
  }
  p {
    min-height: 20px;
  }
  label,
  .row {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 8px;
  }
  .row button {
    flex: 1;
  }
  input {
    width: 18px;
    height: 18px;
    accent-color: #b5411d;
  }

  button,
  select {
    padding: 8px 12px;
    border: 0;
    border-radius: 18px;
    background: light-dark(#f8f5ef, #2b2722);
    font: inherit;
    white-space: nowrap;
    cursor: pointer;
  }
}
