export default function BrowserWebPage() {
  return null;
}
