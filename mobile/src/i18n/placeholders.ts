type OnlyIfName<Text> = Text extends `${string}${' ' | '#' | ',' | '.' | '{' | '}'}${string}`
  ? never
  : Text extends Uncapitalize<Text & string>
    ? Text
    : never;

type NameBefore<Text, End extends string> = Text extends `${infer Name}${End}${string}`
  ? OnlyIfName<Name>
  : never;

/** `name` and `count`, for "Delete {name} and {count, plural, one {# page} other {# pages}}?" */
type Placeholders<Message> = Message extends `${string}{${infer Rest}`
  ? NameBefore<Rest, '}'> | NameBefore<Rest, ', plural'> | Placeholders<Rest>
  : never;

/** Makes a missing or misspelt value a type error. */
export type ValuesFor<Message> = [Placeholders<Message>] extends [never]
  ? []
  : [{ [Name in Placeholders<Message>]: Name extends 'count' ? number : string | number }];
