export function OtherTabNotice() {
  return (
    <main className="preview-notice">
      <h1>Citelamp is open in another tab</h1>
      <button type="button" onClick={() => location.reload()}>
        Use it here
      </button>
    </main>
  );
}
