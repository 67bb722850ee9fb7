import type { ReactNode } from 'react';
import { AskFirstProvider } from './AskFirstProvider';
import { LookProvider } from './LookProvider';
import { ToastProvider } from './ToastProvider';

/** What every screen expects above it, besides the store. */
export function ShellProviders({ children }: { children: ReactNode }) {
  return (
    <LookProvider>
      <ToastProvider>
        <AskFirstProvider>{children}</AskFirstProvider>
      </ToastProvider>
    </LookProvider>
  );
}
