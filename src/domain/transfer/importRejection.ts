/** Rejects a whole import. `userMessage` names the cause and the remedy in the user's words. */
export class ImportRejection extends Error {
  readonly userMessage: string;

  constructor(userMessage: string, options?: ErrorOptions) {
    super(`Import rejected with userMessage "${userMessage}"`, options);
    this.name = 'ImportRejection';
    this.userMessage = userMessage;
  }
}
