export interface RequestMessage<Input> {
  id: number;
  input: Input;
}

export type ResponseMessage<Output> = { id: number } & ({ output: Output } | { error: Error });
