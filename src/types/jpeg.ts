/** A picture in the form in which it travels to and from the server. */
export interface Jpeg {
  base64: string;
  width: number;
  height: number;
}
