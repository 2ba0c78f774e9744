export function watchBackKey(onBack: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') onBack();
  };
  document.addEventListener('keyup', listener, true);
  return () => document.removeEventListener('keyup', listener, true);
}
