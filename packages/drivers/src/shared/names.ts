// What a name gives away.

/** A FRITZ!Box names a nameless host after its address. */
export const MADE_UP_NAME = /^PC(-[\da-f]{1,4}){4,}$/i;

/** Operators' open networks. A customer's own, of whatever name, has a password. */
export const HOTSPOT_NAME =
  /hot-?spot|homespot|xfinity|(^|[^a-z])fon([^a-z]|$)|wow.?fi|free.?wifi|community|public/i;
