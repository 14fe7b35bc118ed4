interface KeyEvent {
    key: string;
    preventDefault: () => void;
}

/** Props that run an action for each named key. React Native's types leave key events out; the browser sends them. */
export const keyProps = (actions: Partial<Record<string, () => void>>): object => ({
    onKeyDown: (event: KeyEvent): void => {
        const action = actions[event.key];
        if (!action) return;
        event.preventDefault();
        action();
    },
});
