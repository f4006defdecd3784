const CHOICE = '[role="radio"], [role="tab"]';
const GROUP = '[role="radiogroup"], [role="tablist"]';
const STEPS: Partial<Record<string, number>> = {
  ' ': 0,
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** react-native-web gives radios and tabs only Enter. Browser users also expect Space and the arrows. */
export function handleChoiceKey(event: KeyboardEvent) {
  const step = STEPS[event.key];
  const focused = event.target as HTMLElement;
  if (step === undefined || !focused.matches(CHOICE)) {
    return;
  }
  event.preventDefault();
  const choices = [
    ...(focused.closest(GROUP)?.querySelectorAll<HTMLElement>(CHOICE) ?? []),
  ];
  const next = choices.at((choices.indexOf(focused) + step) % choices.length);
  next?.focus();
  next?.click();
}
