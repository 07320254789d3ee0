// PENDING
/** Mounted once while a student is signed in: sends the queue, applies chat events and raises notifications. */
export function LiveChats(): null {
  return null;
}
