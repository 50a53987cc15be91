import { useState } from 'react';

type TypedText = {
  /** What the user typed, or null while the field shows `held`. */
  typed: string | null;
  /** The outside value, as last taken. */
  held: string | null;
  focused: boolean;
  setTyped: (text: string | null) => void;
  setFocused: (focused: boolean) => void;
};

/**
 * Keeps a field's text as typed while its value lives elsewhere. A change from outside, such as a colleague's edit,
 * waits until the field loses focus, and gives way to anything typed meanwhile.
 */
export const useTypedText = (value: string | null, valueOf: (typed: string) => string | null): TypedText => {
  const [typed, setTyped] = useState<string | null>(null);
  const [held, setHeld] = useState(value);
  const [focus, setFocus] = useState<'away' | 'resting' | 'typing'>('away');

  if (value !== held && focus !== 'resting') {
    setHeld(value);
    if (focus === 'away' && typed !== null && valueOf(typed) !== value) setTyped(null);
  }

  return {
    typed,
    held,
    focused: focus !== 'away',
    setTyped: (text) => {
      setTyped(text);
      setFocus((current) => (current === 'away' ? current : 'typing'));
    },
    setFocused: (focused) => setFocus(focused ? 'resting' : 'away'),
  };
};
