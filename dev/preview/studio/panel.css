.studio {
  --desk: #dde4f7;
  --page: #fff;
  --card: #e5ecff;
  --text: #00103d;
  --muted: #525c85;
  --primary: #002682;
  --problem: #b30900;
  @media (prefers-color-scheme: dark) {
    color-scheme: dark;
    --desk: #020617;
    --page: #0a1537;
    --card: #182a63;
    --text: #eef2ff;
    --muted: #a5b1de;
    --primary: #b3c3ff;
    --problem: #ffa69e;
  }
}
.panel {
  position: fixed;
  z-index: 1;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  color: var(--text);
  background: var(--page);
  .wide & {
    position: static;
    flex: 0 1 640px;
    height: min(864px, 100vh - 20px);
    border-radius: 24px;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 10px;
    padding: 14px 20px;
    border-bottom: 1px solid var(--card);
  }
  h1 {
    flex: 1;
    margin: 0;
    font-size: 18px;
    white-space: nowrap;
  }
  h2,
  p {
    margin: 0;
  }
  h2 {
    color: var(--muted);
    font-size: 12px;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 6px;
    padding: 12px 20px 4px;
  }
  button,
  input::file-selector-button {
    padding: 6px 12px;
    border: 0;
    border-radius: 8px;
    color: inherit;
    background: var(--card);
    font: inherit;
    cursor: pointer;
  }
  button:hover {
    filter: brightness(0.95);
  }
  input {
    flex: 1;
    min-width: 0;
    color: inherit;
    font: inherit;
  }
  input:not([type='file']) {
    padding: 5px 10px;
    border: 1px solid var(--muted);
    border-radius: 8px;
    background: none;
  }
  code {
    padding: 2px 6px;
    border-radius: 4px;
    color: #111;
    background: #ffd21f;
    font-weight: 700;
    user-select: all;
  }
  progress {
    flex: 1;
    accent-color: var(--primary);
  }
  iframe {
    width: 100%;
    height: 420px;
    border: 0;
  }
  .controls {
    flex: 1;
    overflow-y: auto;
    padding-bottom: 10px;
  }
  .setting {
    display: flex;
    align-items: center;
    gap: 8px;
    > span:first-child {
      flex: none;
      min-width: 92px;
    }
    > b {
      flex: 1;
    }
  }
  .segments {
    display: flex;
    flex-wrap: wrap;
    border-radius: 8px;
    background: var(--card);
    [aria-checked='true'],
    [aria-pressed='true'] {
      color: var(--page);
      background: var(--primary);
    }
  }
  .drives {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(230px, 1fr));
    gap: 6px;
    button {
      display: flex;
      align-items: center;
      gap: 10px;
      border-radius: 12px;
      font-size: 13px;
      text-align: left;
    }
    button:first-child {
      color: #1a3700;
      background: #86df20;
    }
    b {
      display: block;
      font-size: 14px;
    }
  }
  .mail {
    padding: 8px 0;
    border-bottom: 1px solid var(--card);
  }
  .activity {
    display: grid;
    grid-template: minmax(0, 1fr) / 3fr 2fr;
    height: 24%;
    border-top: 1px solid var(--card);
    font-size: 13px;
    section {
      overflow-y: auto;
    }
    button {
      padding: 0 8px;
    }
  }
  .entry {
    display: flex;
    gap: 8px;
    overflow-wrap: anywhere;
  }
  .hint {
    color: var(--muted);
  }
  .problem {
    color: var(--problem);
  }
}
