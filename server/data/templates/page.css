:root {
  color-scheme: dark;
}
body {
  max-width: 600px;
  margin: 0 auto;
  padding: 28px 16px 48px;
  background: #0a0e14;
  color: #f4f6f9;
  font:
    1rem/1.5 "Plus Jakarta Sans",
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
h1 {
  margin: 40px 0 8px;
  font-size: 1.75rem;
  line-height: 1.2;
}
h2 {
  margin: 0;
  font-size: 1.125rem;
}
p {
  margin: 8px 0 0;
  color: #9aa4b2;
}
h1 + p {
  margin-bottom: 24px;
}
section {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid #2a3240;
  border-radius: 18px;
  background: #161c26;
}
section.highlighted {
  border-color: #ff6b00;
}
ol,
ul {
  margin: 0;
  padding-left: 22px;
}
li {
  margin-top: 8px;
  padding-left: 4px;
}
li::marker {
  color: #ff8a33;
  font-weight: 700;
}
.button {
  display: block;
  margin-top: 16px;
  padding: 14px;
  border-radius: 10px;
  background: #ff6b00;
  color: #0a0d12;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:active {
  transform: scale(0.98);
}
.button + section {
  margin-top: 32px;
}
a {
  color: #fbbf24;
}
