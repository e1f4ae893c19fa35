export type SystemPrompts = {
  open: <Result>(showPrompt: () => Promise<Result>) => Promise<Result>;
  isOpen: () => boolean;
};

/** Tracks the system prompts that the app opens, because each takes the app out of the foreground. */
export function createSystemPrompts(): SystemPrompts {
  let openPromptCount = 0;
  return {
    async open(showPrompt) {
      openPromptCount += 1;
      try {
        return await showPrompt();
      }
      finally {
        openPromptCount -= 1;
      }
    },
    isOpen: () => openPromptCount > 0,
  };
}
