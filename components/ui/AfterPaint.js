import { useDeferredValue } from 'react';

/** Draws its children a moment later, in slices, so that what is around them answers first. */
export default function AfterPaint({ children }) {
  return useDeferredValue(true, false) && children;
}
