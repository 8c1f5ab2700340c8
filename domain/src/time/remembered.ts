/** Works out the answer for each key once. It forgets nothing, so the keys have to be few. */
export const remembered = <Key, Value>(compute: (key: Key) => Value): ((key: Key) => Value) => {
  const answers = new Map<Key, Value>();
  return key => {
    const known = answers.get(key);
    if (known !== undefined) return known;

    const answer = compute(key);
    answers.set(key, answer);
    return answer;
  };
};
