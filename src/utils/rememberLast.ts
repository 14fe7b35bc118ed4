/** Gives the last result again while the arguments are the very same. */
export const rememberLast = <Inputs extends unknown[], Result>(
    work: (...inputs: Inputs) => Result,
): ((...inputs: Inputs) => Result) => {
    let last: { inputs: Inputs; result: Result } | undefined;
    return (...inputs) => {
        if (!last?.inputs.every((input, index) => input === inputs[index])) last = { inputs, result: work(...inputs) };
        return last.result;
    };
};
