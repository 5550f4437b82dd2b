/* Fields draw their own focus ring, as they do on a phone. */
input:focus {
  outline: none;
}
