/** Runs a command's body, and turns a failure into one line and a failing exit code. */
export const runScript = (main: () => Promise<void>): void => {
    main().catch((error: unknown) => {
        console.error(error instanceof Error ? error.message : error);
        process.exit(1);
    });
};
