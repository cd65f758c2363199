.studio {
  display: flex;
  flex: 1;
  min-width: 0;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}
.studio.wide {
  align-items: center;
  justify-content: center;
  gap: 36px;
  padding: 0 20px;
  background: var(--desk);
}
.phone {
  position: relative;
  isolation: isolate;
  display: flex;
  flex: 1;
  overflow: clip;
  min-width: 0;
}
.wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #11131c;
  border-radius: 48px;
  box-shadow:
    0 0 0 2px #4a4f63,
    0 24px 60px rgb(0 12 41 / 35%);
}
.island {
  position: absolute;
  z-index: 2;
  top: 8px;
  left: calc(50% - 72px);
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  width: 144px;
  height: 30px;
  padding: 0 14px;
  border-radius: 15px;
  color: #fff;
  background: #000;
  font-size: 13px;
  font-weight: 600;
}
.lock-screen {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 64px 14px 28px;
  color: #fff;
  background: linear-gradient(160deg, #1e45b5, #000c29 75%);
  text-align: center;
  p {
    margin: 0;
    font-size: 17px;
  }
  time {
    margin-bottom: 16px;
    font-size: 76px;
    font-weight: 600;
    line-height: 1;
  }
  button {
    border: 0;
    color: inherit;
    background: none;
    font: inherit;
    cursor: pointer;
  }
  .notice {
    display: grid;
    justify-items: start;
    gap: 2px;
    padding: 12px 16px;
    border-radius: 20px;
    color: #00103d;
    background: #eef2ff;
    text-align: left;
  }
  .notice button {
    padding: 6px 0 0;
    color: #1e45b5;
    font-weight: 700;
  }
  .unlock {
    margin: auto auto 0;
    padding: 12px 32px;
    border-radius: 24px;
    background: rgb(255 255 255 / 18%);
  }
}
.drawer-tab {
  position: fixed;
  z-index: 2;
  top: 40%;
  left: 0;
  padding: 10px 1px;
  border: 0;
  border-radius: 0 8px 8px 0;
  color: #fff;
  background: rgb(0 12 41 / 60%);
  font-size: 11px;
  writing-mode: vertical-rl;
}
