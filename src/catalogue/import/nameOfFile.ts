/** What a file is about, without the ending that its writer and a repeated download gave it. May be empty. */
export const nameOfFile = (fileName: string): string =>
    fileName
        .replace(/(?: ?\(\d+\))?\.[a-z]{2,5}$/i, '')
        .replace(/_/g, ' ')
        .replace(/(?:^|[ -]+)(?:(?:Parametric|Graphic|FixedBand) ?EQ|Filters)$|^(?:peace|config)$/i, '')
        .trim();
