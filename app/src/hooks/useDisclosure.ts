import { useState } from 'react';

/** Spread onto a `Sheet` or a `Dialog`. */
export interface Disclosure {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

export function useDisclosure(isInitiallyOpen = false): Disclosure {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return { isOpen, onOpen: () => setIsOpen(true), onClose: () => setIsOpen(false) };
}
