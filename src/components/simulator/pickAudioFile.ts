/** Opens the browser's file dialog. Nothing is called if the user cancels. */
export const pickAudioFile = (onPick: (file: File) => void): void => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'audio/*', hidden: true });
    input.onchange = input.oncancel = () => {
        input.remove();
        if (input.files?.[0]) onPick(input.files[0]);
    };
    // An input outside the document can be collected while its dialog is open.
    document.body.append(input);
    input.click();
};
