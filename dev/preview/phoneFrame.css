.phone-frame {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

@media (min-width: 820px) {
  .has-phone-frame {
    display: flex;
    align-items: center;
    padding-left: calc(50% - 400px);
    background: radial-gradient(circle at 40% 30%, #eef2ea, #d5ded2);
  }

  .phone-frame {
    width: 390px;
    height: min(844px, 100vh - 56px);
    border: 10px solid #151a18;
    border-radius: 56px;
    background: #151a18;
    box-shadow:
      0 0 0 2px #59635d,
      0 24px 60px #0b140f59;
  }
}

@media (min-width: 820px) and (prefers-color-scheme: dark) {
  .has-phone-frame {
    background: radial-gradient(circle at 40% 30%, #25302b, #0d1210);
  }
}
