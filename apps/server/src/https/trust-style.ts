/** The app's colours and shapes. Its typefaces stay behind HTTPS, so these are the device's own. */
export const STYLE = `
:root { color-scheme: light dark; --ground: #F7F8F6; --sunken: #ECEFEB; --ink: #14201B; --muted: #52605A;
  --hairline: #D8DDD8; --brand: #12382B; --on-brand: #FFF; --field: #12382B; --brass: #B8955A }
@media (prefers-color-scheme: dark) { :root { --ground: #0D1512; --sunken: #1B2924; --ink: #EDF1EE; --muted: #A3B1AA;
  --hairline: #2A3A34; --brand: #8FCBB0; --on-brand: #0D1512; --field: #0A241B; --brass: #C9A96E } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--ground); color: var(--ink); font: 17px/1.5 system-ui, sans-serif }
h1, h2, li::before { font-family: ui-serif, Georgia, serif; font-weight: 400; line-height: 1.2 }
h1 { font-size: clamp(32px, 5vw, 44px); margin: 8px 0 12px }
h2 { font-size: 24px; margin-bottom: 6px }
p { color: var(--muted) }
b { color: var(--ink); font-weight: 600 }
header { background: var(--field); color: #FFF; padding: 36px 24px; text-align: center; outline: 1px solid var(--brass); outline-offset: -12px }
header p { color: #D8DDD8; max-width: 34em; margin: auto }
header .caps { color: #C9A96E; font-size: 12px; letter-spacing: 1.5px; text-transform: uppercase }
main { display: grid; gap: 32px 56px; max-width: 1040px; margin: auto; padding: 24px 24px 48px }
@media (min-width: 800px) { main { grid-template-columns: 1fr 250px } aside { padding-top: 12px } }
nav { display: flex; flex-wrap: wrap; gap: 0 clamp(10px, 2.6vw, 20px); border-bottom: 1px solid var(--hairline) }
nav a { color: var(--muted); font-size: 15px; min-width: 32px; padding: 12px 0; text-decoration: none; border-bottom: 2px solid transparent }
nav a[aria-current] { color: var(--ink); font-weight: 600; border-color: var(--brass) }
ol { counter-reset: step; list-style: none; padding: 0 }
li { counter-increment: step; position: relative; padding: 20px 0 20px 48px; border-bottom: 1px solid var(--hairline) }
li::before { content: counter(step); position: absolute; left: 0; top: 18px; width: 32px; line-height: 30px; text-align: center; border: 1px solid var(--brass); border-radius: 50% }
.button { display: inline-block; margin: 12px 8px 0 0; padding: 12px 20px; border: 1px solid var(--brand); border-radius: 3px; color: var(--brand); font-weight: 600; text-decoration: none }
.button.main { background: var(--brand); color: var(--on-brand) }
a:active { opacity: .7 }
aside { display: grid; gap: 28px; align-content: start; font-size: 15px }
aside h2 { font-size: 20px }
aside img { display: block; width: 184px; margin: 12px 0; border: 1px solid var(--hairline) }
code { display: block; width: fit-content; margin-top: 12px; padding: 12px; background: var(--sunken); font: 13px/1.6 ui-monospace, monospace; white-space: pre }
`;
