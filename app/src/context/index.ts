export * from './AskFirstProvider';
export * from './ToastProvider';
