/** The keys of a pt-BR area with any strings as values, so that a missing key fails to compile. */
export type Translation<Area> = {
  [Key in keyof Area]: Area[Key] extends string ? string : Translation<Area[Key]>;
};
