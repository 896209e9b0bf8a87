import { useState } from 'react';

/** Walks a wizard. A step's problems show only once the worker has tried to go on from it. */
export function useSteps({ step, steps, onStep, problems, onFinish }) {
  const [triedStep, setTriedStep] = useState(null);
  function next() {
    const isBlocked = Object.values(problems).some(Boolean);
    setTriedStep(isBlocked ? step : null);
    if (isBlocked) return;
    if (step + 1 < steps) onStep(step + 1);
    else onFinish();
  }
  return { next, isLast: step + 1 === steps, shownProblems: triedStep === step ? problems : {} };
}
