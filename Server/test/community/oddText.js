/** Markup, emoji and right-to-left text, short enough for a name. */
export const ODD_TEXT = '<img src=x> &amp; "q" \'; -- 👩🏽‍💻 ليلى (שרה)';
