/** A rejection handler for work whose failure loses nothing, such as a cache write on a full disk. */
export function ignoreError(): void {}
