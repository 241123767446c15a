main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    max-width: 430px;
    margin: auto;
    padding: 28px 20px 12px;
}
h1 {
    margin-top: 8px;
}
.logins {
    display: grid;
    gap: 8px;
    margin: 12px 0 14px;
}
.login {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 10px 14px;
    border-radius: 20px;
    background: var(--card);
    font-weight: 400;
    text-align: left;
}
.login strong {
    display: block;
    font-size: 15px;
}
.avatar {
    display: grid;
    flex: none;
    place-items: center;
    width: 42px;
    height: 42px;
    border-radius: 50%;
    background: rgb(137 71 202 / 22%);
    color: var(--action-text);
    font-weight: 600;
}
.field-row {
    margin: 8px 0 4px;
}
/* iOS zooms the page when a field with smaller text gets the focus. */
input {
    font-size: 16px;
}
.cancel {
    justify-self: center;
    padding: 12px 24px;
    font-weight: 600;
    text-decoration: none;
}
