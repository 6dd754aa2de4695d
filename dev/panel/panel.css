@import '../preview/fonts.css';

* {
  box-sizing: border-box;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #1b1c20;
  color: #f4f6f8;
  color-scheme: dark;
  font: 13px/18px 'Inter-Regular';
}

#phone {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #000;
  border-radius: 52px;
  background: #07080a;
  box-shadow:
    0 0 0 2px #3a3d45,
    0 24px 64px #0009;
}

#panel {
  width: 320px;
  height: min(864px, 100dvh - 28px);
  overflow-y: auto;
}

h1 {
  margin: 8px 0 16px;
  font: 18px/24px 'Inter-Bold';
}

h2 {
  margin: 0;
  font: 14px/20px 'Inter-SemiBold';
}

section {
  grid-template-columns: minmax(0, 1fr);
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px;
  border: 1px solid #262a32;
  border-radius: 12px;
  background: #13151a;
}

p {
  margin: 0;
  color: #a1aab3;
  overflow-wrap: anywhere;
}

a {
  color: #e2b43f;
}

label,
form,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

input,
select,
button {
  min-width: 0;
  padding: 7px 10px;
  border: 1px solid #343a44;
  border-radius: 8px;
  background: #1c1f26;
  color: inherit;
  font: inherit;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #e2b43f;
}

button {
  flex: none;
  cursor: pointer;
}

button:hover {
  border-color: #e2b43f;
}

@media (max-width: 800px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }

  #panel {
    display: none;
  }
}
