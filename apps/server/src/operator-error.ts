/** Something that whoever runs `ruya` can put right. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}
