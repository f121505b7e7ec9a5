// The bare Hermes VM has no files or streams: data comes in as a global, and results leave through `print`.
declare const HOST_DATA_JSON: string;
declare function print(text: string): void;

export function hostData<Data>(): Data {
  return JSON.parse(HOST_DATA_JSON) as Data;
}

export function printLine(text: string): void {
  print(text);
}
