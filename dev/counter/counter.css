body {
  margin: 0;
  background: #f3f5f9;
  color: #151b2b;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  padding: 12px 24px;
  background: #22397a;
  color: #fff;
}
h1,
h2,
p {
  margin: 0;
  font-size: 18px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 16px;
  padding: 24px;
}
form,
section {
  display: grid;
  gap: 12px;
  align-content: start;
  padding: 16px;
  border-radius: 14px;
  background: #fff;
}
label {
  display: grid;
  gap: 4px;
  font-size: 14px;
}
p {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
input,
select,
button {
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid #8891a7;
  border-radius: 8px;
  background: #fff;
  font-size: 15px;
}
button {
  color: #22397a;
  font-weight: 600;
  cursor: pointer;
}
button:first-child {
  background: #22397a;
  color: #fff;
}
output {
  color: #15652f;
  white-space: pre-line;
}
output.refused {
  color: #b3261e;
}
ol {
  max-height: 260px;
  margin: 0;
  padding: 0;
  overflow: auto;
  font-size: 14px;
  list-style: none;
}
li {
  padding: 6px 0;
  border-top: 1px solid #dde2ec;
  white-space: pre-line;
}
