/** Goes through the Sign in screen with the emailed code. */
export const signInOn = async (phone, world, email: string) => {
  await phone.type('Email', email);
  await phone.press('Send code');
  await phone.findByText('Check your email');
  await phone.type('6-digit code', world.codeFor(email));
};
