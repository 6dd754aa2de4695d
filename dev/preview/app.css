@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#f7f8fa, #07080a);
}

html {
  color-scheme: dark;
}

#root {
  display: flex;
}

/* A phone shows no persistent scroll bar, and no focus ring on a text field. */
* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}

input,
textarea {
  outline: none;
}

/* On a phone, a vertical drag on a chart fails its gestures and scrolls the screen. */
[data-testid='scrub-area'] {
  touch-action: pan-y !important;
}

.notification-banner {
  position: fixed;
  z-index: 9999;
  inset: 52px 8px auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #33363d;
  box-shadow: 0 8px 32px #000a;
  color: #f4f6f8;
  font: 14px/20px 'Inter-Regular';
  text-align: left;
  cursor: pointer;
}

.notification-banner strong {
  display: block;
  font: 14px/20px 'Inter-SemiBold';
}

.date-picker {
  border: 0;
  border-radius: 20px;
  padding: 20px;
  background: light-dark(#fff, #1c1f26);
  font: 16px 'Inter-Regular';
}

.date-picker::backdrop {
  background: #000a;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.date-picker input {
  grid-column: span 2;
}

.date-picker :is(input, button) {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#eceef2, #343a44);
  font: inherit;
}

/*
 * A phone keeps the layout of a covered screen. React Navigation's web build removes it, and a FlashList that
 * measures rows of zero height then mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
