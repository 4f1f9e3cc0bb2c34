import { createContext, use, useCallback, useState } from 'react';
import ConfirmDialog from '../components/ui/ConfirmDialog.js';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [open, setOpen] = useState(null);
  const confirm = useCallback(
    (question) => new Promise((resolve) => setOpen({ question, resolve })),
    [],
  );

  function answer(confirmed) {
    setOpen(null);
    open.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <ConfirmDialog {...open.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

/** `await confirm({ title, message, confirmLabel, cancelLabel?, tone? })` gives true or false. */
export const useConfirm = () => use(ConfirmContext);
