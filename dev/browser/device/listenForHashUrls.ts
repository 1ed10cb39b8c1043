/** Takes a link from the page's fragment, as in `/#tidelane://workspaces`, in place of the system. */
export function listenForHashUrls(handler: (url: string) => void): () => void {
  function consumeHash(): void {
    const url = location.hash.slice(1);
    if (!url) return;
    history.replaceState(history.state, '', location.pathname + location.search);
    handler(url);
  }
  consumeHash();
  addEventListener('hashchange', consumeHash);
  return () => removeEventListener('hashchange', consumeHash);
}
