/** JSON-serializable. Within an `execute` chain it describes the subcommand or command at the caret. */
export interface SignatureHelp {
  /** The canonical name: `teleport` for `tp`. */
  readonly commandName: string;
  /** The overloads that agree with the text before the caret, best first. Never empty. */
  readonly signatures: readonly Signature[];
}

export interface Signature {
  /** One label for each parameter, such as `<from: x y z>`, `[amount]` or `add`. */
  readonly parameterLabels: readonly string[];
  /** The parameter at the caret. Undefined on the command name and after the last parameter. */
  readonly activeParameterIndex?: number;
}
