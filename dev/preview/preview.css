body {
  background: #d9dae0;
}

#root {
  box-sizing: border-box;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

main {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  overflow: hidden;
  border-radius: 32px;
}

aside {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-content: start;
  gap: 0 24px;
  width: 640px;
  height: min(844px, 100%);
  overflow: auto;
  color: #16171b;
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

aside section:first-child {
  grid-column: span 2;
}

aside h2 {
  font: 15px Inter-ExtraBold;
}

aside p {
  margin: 4px 0;
  white-space: pre-line;
}

aside ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

aside li {
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: #fff;
}

@media (max-width: 720px) {
  #root {
    padding: 0;
  }

  main {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  aside {
    display: none;
  }
}
