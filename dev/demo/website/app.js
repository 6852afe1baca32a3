const weekday = new Date().toLocaleDateString('en', { weekday: 'long' });
document.getElementById('today').textContent = `this ${weekday}`;
