/** The app's look. These pages open in the phone's browser, so they follow its light or dark setting. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #fafafa; --surface: #fff; --band: #014f8f; --primary: #01589f; --on-primary: #fff;
  --text: #212121; --quiet: #616161; --border: #8a8a8a; --tint: #e3f2fd;
  --error: #c62828; --error-tint: #ffebee;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212; --surface: #1e1e1e; --band: #0c3631; --primary: #00bfa5; --on-primary: #00201b;
    --text: #f5f5f5; --quiet: #b3b3b3; --border: #757575; --tint: #112b27;
    --error: #ff8a80; --error-tint: #3a1a1a;
  }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif; }
header { background: var(--band); color: #fff; border-radius: 0 0 20px 20px; }
header div, main { max-width: 28rem; margin: 0 auto; padding: 24px 20px; }
header div { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 600; }
header svg { flex: none; width: 44px; height: 44px; padding: 6px; border-radius: 50%; background: #fff; color: var(--band); }
main { overflow-wrap: anywhere; }
h1 { margin: 8px 0; color: var(--primary); font-size: 1.75rem; line-height: 1.2; }
p { margin: 8px 0; color: var(--quiet); }
label { display: block; margin: 20px 0 8px; font-size: .875rem; font-weight: 500; }
input, button, .button { min-height: 52px; border-radius: 10px; font: inherit; }
input { width: 100%; padding: 0 15px; border: 1px solid var(--border); background: var(--surface); color: inherit; }
input[readonly] { border-color: transparent; background: var(--tint); }
input[aria-invalid] { border-color: var(--error); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid]:focus-visible { outline-color: var(--error); }
button { border: 0; font-weight: 600; cursor: pointer; }
button:active, .button:active { opacity: .8; }
.button {
  display: grid; place-items: center; width: 100%; margin: 24px 0; padding: 8px 16px;
  background: var(--primary); color: var(--on-primary); font-weight: 600; text-decoration: none;
}
.button + .button { margin-top: -12px; }
.quiet { background: var(--tint); color: var(--primary); }
.password { position: relative; }
.password input { padding-right: 5rem; }
.password button { position: absolute; inset: 0 0 0 auto; padding: 0 15px; background: none; color: var(--primary); }
.hint { font-size: .875rem; }
.problem { margin-top: 16px; padding: 12px 15px; border-radius: 10px; background: var(--error-tint); color: var(--error); }
`;
