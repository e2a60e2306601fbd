<resources>
    <string name="app_name">Daykeel</string>
    <string name="rationale_title">How Daykeel uses your health data</string>
    <string name="rationale_reading_title">What it reads</string>
    <string name="rationale_reading">Daykeel reads the kinds of data that you allow, to fit your goals and to make your reports and workout exports. Past data fills longer reports. Reading in the background keeps goals and reminders up to date.</string>
    <string name="rationale_writing_title">What it writes</string>
    <string name="rationale_writing">Only what you log yourself, such as water, meals, weight or cycle days, and the training sessions that you send to your watch.</string>
    <string name="rationale_sharing_title">What leaves your phone</string>
    <string name="rationale_sharing">Your health samples and routes stay on this phone, except in a file that you choose to share. If you sign in, your account keeps your profile, goals, breaks, day tags and training plan. With your consent, the assistant is sent your question and summary figures, and meal analysis your meal photos or text. Showing a map tells Mapbox which area you are looking at. Nothing is sold or used for advertising.</string>
    <string name="rationale_choice_title">Your choice</string>
    <string name="rationale_choice">You can change or withdraw access in Health Connect at any time. Daykeel is a wellness tool, not a medical device.</string>
    <string name="rationale_close">Close</string>
</resources>
