let takers = [];

// Escape stands in for Android's Back, where a wizard or a question has taken it.
document.addEventListener('keydown', ({ key }) => key === 'Escape' && takers.at(-1)?.(), { capture: true });

export function takeBackButton(onBack) {
  takers = [...takers, onBack];
  return () => {
    takers = takers.filter((taker) => taker !== onBack);
  };
}
