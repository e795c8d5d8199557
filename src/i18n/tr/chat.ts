const chat = {
  errors: {},
} as const;

export default chat;
