export interface Call<Input, Output> {
  input: Input;
  output: Output;
}

export type Nothing = Record<never, never>;

export interface Page {
  cursor?: string;
}
